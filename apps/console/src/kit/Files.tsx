import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { fetchFile } from '@/api/client';
import { Button } from './Button';
import { Loaded } from './States';
import { toast } from './Toasts';

function save(file: Blob, fileName: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function FileView({ file, label }: { file: Blob; label: string }): ReactElement {
  const show = useCallback(
    (element: HTMLImageElement | HTMLVideoElement | HTMLIFrameElement | null) => {
      const address = URL.createObjectURL(file);
      element?.setAttribute('src', address);
      return () => URL.revokeObjectURL(address);
    },
    [file]
  );
  if (file.type.startsWith('image/')) return <img ref={show} className="file" alt={label} />;
  if (file.type.startsWith('video/'))
    return <video ref={show} className="file" aria-label={label} controls />;
  return (
    <>
      <iframe ref={show} className="file" title={label} />
      <Button onClick={() => save(file, label)}>Download</Button>
    </>
  );
}

/** An image, video or PDF that is served only with the operator's token. */
export function AuthorisedFile({ url, label }: { url: string; label: string }): ReactElement {
  const query = useQuery({
    queryKey: ['file', url],
    queryFn: () => fetchFile(url),
    staleTime: Infinity,
    gcTime: 0,
  });
  return <Loaded query={query}>{(file) => <FileView file={file} label={label} />}</Loaded>;
}

interface DownloadButtonProps {
  url: string;
  fileName: string;
  children: string;
}

export function DownloadButton({ url, fileName, children }: DownloadButtonProps): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchFile(url),
    onSuccess: (file) => save(file, fileName),
    onError: ({ message }) => toast(message, 'error'),
  });
  return (
    <Button look="main" busy={isPending} onClick={() => mutate()}>
      {children}
    </Button>
  );
}
