async function openSettings(app) {
  await app.navigate('Settings');
  await app.page.getByRole('radiogroup', { name: 'Theme' }).waitFor();
}

export const scenes = [
  { name: 'settings', library: 'empty', open: openSettings },
  {
    name: 'settings-subtitle-style',
    library: 'empty',
    async open(app) {
      await openSettings(app);
      await app.page.getByText('Applies to subtitle files').scrollIntoViewIfNeeded();
    },
  },
];
