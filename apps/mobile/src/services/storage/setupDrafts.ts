import { persistedStore } from './persistedStore';

const useSetupDrafts = persistedStore<Record<string, object | undefined>>(
  'setupDrafts',
  () => ({})
);

/** Has a form of setup start from what was last typed in it, even if the app was closed since. */
export function withSetupDraft<Values extends object>(
  name: string,
  blank: Values
): { defaultValues: Values; keepDraft: (draft: object | undefined) => void } {
  return {
    defaultValues: { ...blank, ...useSetupDrafts.getState()[name] },
    keepDraft: (draft) => useSetupDrafts.setState({ [name]: draft }),
  };
}
