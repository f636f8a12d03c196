import { once } from 'node:events';
import { request } from 'node:http';
import { MEGABYTE } from '@tendnest/shared';
import type { Visitor } from '../http';

/** Starts an upload that never goes on. `cutOff` settles when the server hangs up on it. */
export async function stallUpload({
  serverUrl,
  accessToken,
}: Visitor): Promise<{ cutOff: Promise<unknown> }> {
  const upload = request(`${serverUrl}/media?purpose=profile_photo`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'multipart/form-data; boundary=part',
      'content-length': MEGABYTE,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab');
  return { cutOff: once(upload, 'error') };
}
