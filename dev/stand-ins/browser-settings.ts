export function openBrowserSettingsNotice(): Promise<void> {
  alert("On a phone, this opens Outlap's page in the system settings.");
  return Promise.resolve();
}
