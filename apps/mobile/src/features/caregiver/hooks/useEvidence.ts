import type { Attachment, UploadPurpose } from '@tendnest/shared';
import { useState } from 'react';
import { useUploads, type Uploads } from '@/features/media';
import type { ClaimForm } from '../components/ClaimFields';

export interface Evidence {
  form: ClaimForm;
  name: 'evidenceId' | 'selfieId';
  /** The file that this field of the form names. */
  file: (Attachment & { name?: string }) | null | undefined;
  uploads: Uploads;
}

/** Uploads a file for one field of a claim's form. */
export function useEvidence(
  form: ClaimForm,
  name: Evidence['name'],
  purpose: UploadPurpose,
  saved: Evidence['file']
): Evidence {
  const [file, setFile] = useState(saved);
  const uploads = useUploads(purpose, (uploaded, picked) => {
    setFile({ ...uploaded, name: picked.name });
    form.setValue(name, uploaded.id, { shouldDirty: true, shouldValidate: true });
  });
  return { form, name, file, uploads };
}
