import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Reads an evidence file once. One that is still missing is requested again after each change. */
export function useEvidenceFile<Content>(
  path: string,
  readFile: (path: string) => Promise<Content>,
): UseQueryResult<Content> {
  return useQuery({
    queryKey: ['local', 'evidence', path],
    queryFn: () => readFile(path),
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
  });
}
