function chooseFiles({ accept = '', multiple = false }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = () =>
      resolve(
        [...input.files].map((file) => ({
          path: file.name,
          uri: URL.createObjectURL(file),
          isTemporaryCopy: false,
        })),
      );
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Returns the `filePicker` adapter on the browser's file chooser. */
export function createBrowserFilePicker() {
  return {
    pickFiles: () => chooseFiles({ multiple: true }),
    pickVideosFromPhotos: () => chooseFiles({ accept: 'video/*', multiple: true }),
    pickFile: async () => (await chooseFiles({}))[0] ?? null,
    pickImage: async () => (await chooseFiles({ accept: 'image/*' }))[0] ?? null,
  };
}
