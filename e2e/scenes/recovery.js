export const scenes = [
  {
    name: 'recovery-missing-key',
    library: 'empty',
    async open({ page }) {
      await page.evaluate(async () => {
        await window.kinora.adapters.secureStore.removeItem('databaseKey');
        await window.kinora.launch();
      });
      await page.getByText('Can’t open your library').waitFor();
    },
  },
];
