import type { Href } from 'expo-router';

export function getEntryHref(id: string): Href {
  return { pathname: '/entry/[id]', params: { id } };
}
