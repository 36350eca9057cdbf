import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';
import { common } from './common';

export const auth: Translation<typeof english> = {
  language: 'Idioma',
  version: 'Versión {{version}}',
  signIn: {
    tagline: 'Cada recibo, registrado',
    description: 'Usa tu cuenta de la empresa para ver las entregas de hoy.',
    action: 'Acceso corporativo',
  },
  lock: {
    title: 'Sesión bloqueada',
    description: 'La app se bloquea después de 15 minutos sin uso.',
    action: 'Iniciar sesión',
    unlockOffline: 'Seguir sin conexión',
  },
  warning: {
    title: 'La app se bloquea en menos de 2 minutos',
    toastMessage: 'Toca la pantalla para mantener tu sesión.',
    notificationBody: 'Abre Constancia y toca la pantalla para mantener tu sesión.',
  },
  unsent: {
    courier_one: '{{count}} entrega está a salvo en este teléfono y se enviará al iniciar sesión.',
    courier_other:
      '{{count}} entregas están a salvo en este teléfono y se enviarán al iniciar sesión.',
    supervisor_one:
      '{{count}} cambio está a salvo en este teléfono y se enviará al iniciar sesión.',
    supervisor_other:
      '{{count}} cambios están a salvo en este teléfono y se enviarán al iniciar sesión.',
  },
  offline: {
    title: 'Iniciar sesión requiere conexión',
    message: 'Revisa tus datos móviles o el Wi-Fi.',
    unlockMessage: 'Usa tu huella o rostro para continuar. Inicia sesión después para enviar.',
  },
  failure: {
    sign_in_failed: 'No se pudo iniciar sesión, inténtalo de nuevo',
    role_missing: 'Esta cuenta no tiene acceso a Constancia. Habla con tu supervisor.',
    account_deactivated: 'Esta cuenta está desactivada. Habla con tu supervisor.',
    storage_failed: 'La app no pudo abrir sus datos. Libera espacio e inténtalo de nuevo.',
    biometric_failed: common.identityCheck.failed,
    biometric_locked_out: common.identityCheck.lockedOut,
  },
};
