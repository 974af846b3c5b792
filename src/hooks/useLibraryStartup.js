import { useCallback, useEffect, useState } from 'react';

/**
 * Opens the library on mount. `error` is the reason why it could not be opened; `openLibrary` tries again and
 * resolves to whether it succeeded.
 */
export function useLibraryStartup(services) {
  const [result, setResult] = useState({ isOpen: false, error: null });

  const openLibrary = useCallback(
    () =>
      services
        .openLibrary()
        .then(
          () => null,
          (error) => error,
        )
        .then((error) => {
          setResult({ isOpen: !error, error });
          return !error;
        }),
    [services],
  );

  async function resetLibrary() {
    await services.resetLibrary();
    setResult({ isOpen: true, error: null });
  }

  useEffect(() => {
    openLibrary();
  }, [openLibrary]);

  return { ...result, openLibrary, resetLibrary };
}
