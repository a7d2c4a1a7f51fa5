const OUTPUT_DIRECTORY = '.cache/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES_BY_THEME = { night: 'dark', day: 'light' };
const MAX_CAPTURE_COUNT = 5;

/** Captures until two images in a row are equal, which is when animations have ended. */
const takeStableScreenshot = async (page, path) => {
  let previousImage = await page.screenshot({ path });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
};

/** Saves the current screen as `<name>.<theme>.<width>.png`, in both themes and both widths. */
export const captureScreen = async (page, name) => {
  // Resizing during a sheet's animation would leave the page scrolled.
  await takeStableScreenshot(page);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const [theme, colorScheme] of Object.entries(COLOR_SCHEMES_BY_THEME)) {
      await page.emulateMedia({ colorScheme });
      await takeStableScreenshot(
        page,
        `${OUTPUT_DIRECTORY}/${name}.${theme}.${viewport.width}.png`,
      );
    }
  }
};
