import { mediaPath, mediaRoutes } from '@tendnest/shared';
import { useId, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useAction } from '@/kit';

const ADVICE = 'Three times as wide as it is high, such as 1080 × 360. Other shapes are cropped.';

export function ImageField(): ReactElement {
  const id = useId();
  const { field, fieldState } = useController({ name: 'imageId' });
  const upload = useAction(mediaRoutes.uploadAdImage, 'Image uploaded');
  const fault = upload.isPending ? undefined : (upload.error ?? fieldState.error);
  return (
    <div className="field">
      <label htmlFor={id}>Image</label>
      {field.value && (
        <img
          className="ad-picture"
          src={mediaPath(field.value, 'card')}
          alt="The ad as members see it"
        />
      )}
      <input
        id={id}
        type="file"
        accept="image/*,.heic"
        aria-describedby={`${id}-note`}
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) upload.mutate({ file }, { onSuccess: (image) => field.onChange(image.id) });
        }}
      />
      <p id={`${id}-note`} className="caption" role={fault && 'alert'}>
        {fault?.message ?? (upload.isPending ? 'Uploading…' : ADVICE)}
      </p>
    </div>
  );
}
