import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppDependencies } from '../context/AppDependenciesContext';

/** Opens the system share sheet with a share's URL. The message omits the nickname, which a recipient does not get. */
export function useShareSheet(): UseMutationResult<void, Error, string> {
  const { systemUi } = useAppDependencies();
  return useMutation({
    mutationFn: url => systemUi.shareText(`See where my bike is: ${url}`),
  });
}
