export interface Tab {
  /** The route's name in the (tabs) group. */
  name: string;
  title: string;
  /** Path data in a 24 × 24 view box. */
  iconPath: string;
}

export const TABS: readonly Tab[] = [
  {
    name: '(tires)',
    title: 'Tires',
    iconPath: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8',
  },
  { name: 'classes', title: 'Classes', iconPath: 'M5 21V4h15l-3 5 3 5H5' },
  {
    name: 'journal',
    title: 'Journal',
    iconPath: 'M12 7a7 7 0 1 0 0 14 7 7 0 0 0 0-14M12 11v3M9 3h6',
  },
  { name: 'garage', title: 'Garage', iconPath: 'M3 20V9l9-5 9 5v11M7.5 20v-8h9v8M7.5 16h9' },
  { name: 'settings', title: 'Settings', iconPath: 'M4 7h16M4 17h16M9 4v6M15 14v6' },
];
