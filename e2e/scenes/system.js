function createLinkScene(name, url, heading) {
  return {
    name,
    library: 'empty',
    async open(app) {
      await app.page.evaluate((link) => window.kinora.adapters.incomingLinks.send(link), url);
      await app.page.getByRole('heading', { name: heading }).waitFor();
    },
  };
}

function createRouteScene(name, route, params, text) {
  return {
    name,
    library: 'empty',
    async open(app) {
      await app.navigate(route, params);
      await app.page.getByText(text).first().waitFor();
    },
  };
}

export const scenes = [
  createLinkScene(
    'system-stale-link',
    'kinora://play?id=deleted&name=Night%20Desk',
    'No longer in your library',
  ),
  createLinkScene('system-nothing-to-resume', 'kinora://resume', 'Nothing to resume'),
  createLinkScene('system-unknown-link', 'kinora://rewind', 'Can’t open this link'),
  createRouteScene('system-about', 'About', undefined, 'All licences'),
  createRouteScene('system-licenses', 'Licenses', undefined, 'SQLCipher'),
  createRouteScene('system-license', 'License', { name: 'libVLC' }, 'LGPL-2.1-or-later'),
  {
    name: 'system-search-setting',
    library: 'empty',
    async open(app) {
      await app.navigate('Settings');
      await app.page.getByText(/^Find your movies and series/).scrollIntoViewIfNeeded();
    },
  },
];
