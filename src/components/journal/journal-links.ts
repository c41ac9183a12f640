import type { Href } from 'expo-router';

export function getDayHref(dayId: string): Href {
  return { pathname: '/journal/days/[dayId]', params: { dayId } };
}

export function getSessionHref(sessionId: string): Href {
  return { pathname: '/journal/sessions/[sessionId]', params: { sessionId } };
}
