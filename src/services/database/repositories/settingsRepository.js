export async function loadSettings(executor) {
  const rows = await executor.all('SELECT key, value FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function saveSettings(executor, patch) {
  for (const [key, value] of Object.entries(patch)) {
    await executor.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
