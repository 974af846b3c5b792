import { useCallback, useEffect, useState } from 'react';

/**
 * Opens the library on mount, and starts background work one frame after it is open.
 * `error` is the reason why it could not be opened; `openLibrary` tries again and resolves to
 * whether it succeeded.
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

  useEffect(() => {
    if (!result.isOpen) return undefined;
    const frameId = requestAnimationFrame(() => services.start());
    return () => cancelAnimationFrame(frameId);
  }, [result.isOpen, services]);

  return { ...result, openLibrary, resetLibrary };
}
