export const TABS = [
  { group: '(library)', rootRoute: 'index', href: '/', label: 'Library', icon: 'library' },
  { group: '(monitor)', rootRoute: 'monitor', href: '/monitor', label: 'Monitor', icon: 'monitor' },
  { group: '(send)', rootRoute: 'send', href: '/send', label: 'Send', icon: 'send' },
  { group: '(explore)', rootRoute: 'explore', href: '/explore', label: 'Explore', icon: 'explore' },
  { group: '(settings)', rootRoute: 'settings', href: '/settings', label: 'Settings', icon: 'settings' },
] as const;

export type Tab = (typeof TABS)[number];
