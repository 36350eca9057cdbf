import { type Language, ROLES } from '@constancia/domain';
import { html, raw } from 'hono/html';
import { PAGE_STYLES } from './page-styles';
import type { TestAccount } from './test-account';

type Markup = ReturnType<typeof html>;

const TEXTS = {
  en: {
    title: 'Choose an account',
    subtitle: 'to continue to Constancia',
    notice: 'Development sign-in service. These test accounts have no password.',
    errorTitle: 'Sign-in did not finish',
    errorSubtitle: 'Close this window and try again.',
    courier: 'Couriers',
    supervisor: 'Supervisors',
    none: 'Without access',
  },
  es: {
    title: 'Elige una cuenta',
    subtitle: 'para continuar a Constancia',
    notice: 'Servicio de acceso para desarrollo. Estas cuentas de prueba no tienen contraseña.',
    errorTitle: 'No se completó el acceso',
    errorSubtitle: 'Cierra esta ventana e inténtalo de nuevo.',
    courier: 'Repartidores',
    supervisor: 'Supervisores',
    none: 'Sin acceso',
  },
} satisfies Record<Language, Record<string, string>>;

export function resolveLanguage(uiLocales: unknown): Language {
  return String(uiLocales).startsWith('es') ? 'es' : 'en';
}

function renderPage(language: Language, title: string, subtitle: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <svg width="52" height="52" viewBox="0 0 24 24" aria-hidden="true">
              <path
                d="M2 21h20M4 21V4h10v17M14 10h6v11M8 8h2M8 12h2M8 16h2M17 14v.01M17 17v.01"
                fill="none"
                stroke="currentColor"
                stroke-width="1.7"
                stroke-linecap="round"
                stroke-linejoin="round"
              />
            </svg>
            <div>
              <h1>${title}</h1>
              <p>${subtitle}</p>
            </div>
          </header>
          ${content}
          <p class="notice">${TEXTS[language].notice}</p>
        </main>
      </body>
    </html>`.toString();
}

function renderAccountButton({ id, name, description }: TestAccount): Markup {
  const initials = name.split(' ', 2).map(([firstCharacter]) => firstCharacter);
  return html`<button formaction="?account=${encodeURIComponent(id)}" data-account-id="${id}">
    <span class="initials" aria-hidden="true">${initials}</span>
    <span><strong>${name}</strong> <small>${description}</small></span>
  </button>`;
}

export function renderAccountPage(language: Language, accounts: TestAccount[]): string {
  const texts = TEXTS[language];
  const sections = [...ROLES, 'none' as const].map((group) => {
    const groupAccounts = accounts.filter(({ role }) => (role ?? 'none') === group);
    if (groupAccounts.length === 0) return null;
    return html`<h2>${texts[group]}</h2>
      <form method="post" class="${group}">${groupAccounts.map(renderAccountButton)}</form>`;
  });
  return renderPage(language, texts.title, texts.subtitle, html`${sections}`);
}

export function renderErrorPage(language: Language, detail: string): string {
  const { errorTitle, errorSubtitle } = TEXTS[language];
  return renderPage(language, errorTitle, errorSubtitle, html`<p lang="en">${detail}</p>`);
}
