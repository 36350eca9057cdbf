// One export serves many test servers, each of which names its API in the page.
const pageApiUrl = document.querySelector<HTMLMetaElement>('meta[name="api-url"]')?.content;

export const DEV_API_URL = pageApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
