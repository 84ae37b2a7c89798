// What Settings says differently on a tablet and in a browser.
export const DEVICE_NOTES = {
  reminder: "One notification a day, skipped once you have written.",
  lock: "A forgotten PIN can only be reset by reinstalling the app, which erases the entries on this device. Cloud copies remain if sync was on.",
  storage: "Your pages are stored on this device.",
};
