import { adDraftSchema, adRoutes, unseenVersion, type ManagedAd } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Field, FormDialog, useAction } from '@/kit';
import { ImageField } from './ImageField';

type Draft = z.input<typeof adDraftSchema>;

const EDITED_HERE = ['title', 'link', 'imageId'] as const;

export function AdDialog({ ad, onClose }: { ad?: ManagedAd; onClose(): void }): ReactElement {
  const create = useAction(adRoutes.create, 'The ad is running');
  const change = useAction(adRoutes.change, 'Ad saved');
  // A copy, so that a refresh behind the dialog does not count as having seen a colleague's edit.
  const [seen, setSeen] = useState(ad);
  const [firstImageId] = useState(ad?.imageId);

  async function save(over: ManagedAd, draft: Draft): Promise<unknown> {
    const { id, running, version } = over;
    try {
      return await change.mutateAsync({ params: { id }, body: { ...draft, running, version } });
    } catch (error) {
      const latest = unseenVersion<ManagedAd>(error);
      if (EDITED_HERE.every((field) => latest[field] === over[field])) return save(latest, draft);
      setSeen(latest);
      const image = latest.imageId === over.imageId ? '' : ', with another image';
      throw new Error(
        `Since you opened it, this ad has become “${latest.title}”, linking to ${latest.link}${image}. Save again to replace that.`,
        { cause: error }
      );
    }
  }

  function submit(body: Draft): Promise<unknown> {
    if (!seen) return create.mutateAsync({ body });
    // An image that a colleague has replaced is gone, so theirs stays unless one was chosen here.
    return save(seen, body.imageId === firstImageId ? { ...body, imageId: seen.imageId } : body);
  }

  return (
    <FormDialog
      title={ad ? 'Edit ad' : 'New ad'}
      schema={adDraftSchema}
      defaults={ad ?? { title: '', link: '', imageId: '' }}
      submitLabel={ad ? 'Save ad' : 'Run ad'}
      onSubmit={submit}
      onClose={onClose}
    >
      <Field
        name="title"
        label="Title"
        hint="Shown under the image, and read out by screen readers."
      />
      <Field name="link" label="Link" type="url" hint="Starts with https://" />
      <ImageField />
    </FormDialog>
  );
}
