const SUBTITLE = '1\n00:00:00,000 --> 01:00:00,000\nEleven nights, one patch of empty sky.\n';

export const scenes = [
  {
    name: 'receiver-page-code',
    async open({ page, url }) {
      await page.goto(url);
      await page.getByRole('textbox').waitFor();
    },
  },
  { name: 'receiver-page-ready', open: ({ signIn }) => signIn() },
  {
    name: 'receiver-page-paused',
    async open({ page, phone, startCast }) {
      await phone.settings.update({ preferredSubtitleLanguage: 'en' });
      await startCast({ subtitle: SUBTITLE });
      await phone.casting.sendCommand({ type: 'pause' });
      await page.waitForFunction(
        () => document.querySelector('video').paused && document.querySelector('video').readyState > 1,
      );
    },
  },
  {
    name: 'receiver-page-offline',
    async open({ page, phone, signIn }) {
      await signIn();
      await phone.localServer.stop();
      await page.getByText('Looking for your phone').waitFor();
    },
  },
];
