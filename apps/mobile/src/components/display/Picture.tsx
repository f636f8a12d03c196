import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { onServer, outdate, useAccessToken } from '@/services';
import { useColours } from '@/theme';

interface Props extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'contentPosition' | 'allowDownscaling'
> {
  /** A path on the server, or a whole address such as a picked file's. */
  url: string;
  thumbhash?: string | null;
  /** Without it, the picture is decoration. */
  label?: string;
  /** For what the server shows only to those entitled: sends the token and stays off the disk. */
  isPrivate?: boolean;
}

export function Picture({ url, thumbhash, label, isPrivate, style, ...rest }: Props): ReactElement {
  const token = useAccessToken();
  const headers =
    isPrivate && url.startsWith('/') ? { Authorization: `Bearer ${token}` } : undefined;
  return (
    <Image
      source={{ uri: onServer(url), headers }}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={rest.contentFit ?? 'cover'}
      recyclingKey={url}
      // The token may have lapsed. Any request renews it, and a new one loads the picture again.
      onError={headers && (() => outdate({ topics: ['account'] }))}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      accessible={Boolean(label)}
      aria-hidden={!label}
      accessibilityLabel={label ?? ''}
      style={[{ backgroundColor: useColours().neutralTint }, style]}
      {...rest}
    />
  );
}
