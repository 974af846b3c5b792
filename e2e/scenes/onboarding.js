export const scenes = [
  {
    name: 'onboarding-first-page',
    library: 'fresh',
    viewports: ['phone', 'small', 'tablet', 'landscape'],
    open: ({ page }) => page.getByRole('button', { name: 'Continue' }).waitFor(),
  },
  {
    name: 'onboarding-privacy',
    library: 'fresh',
    async open({ page }) {
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByRole('button', { name: 'Get started' }).waitFor();
    },
  },
];
