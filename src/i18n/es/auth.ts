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
    offlineDescription: 'No hay conexión. Desbloquea la app para seguir trabajando.',
    useBiometrics: 'Usar huella o rostro',
    unlockOffline: 'Seguir sin conexión',
  },
  warning: {
    title: 'La app se bloquea en menos de 2 minutos',
    message: 'Toca la pantalla para mantener tu sesión.',
    notificationTitle: 'Constancia se bloquea a las {{time}}',
    notificationBody: 'Abre Constancia y toca la pantalla para mantener tu sesión.',
  },
  pin: {
    title: 'Elige un PIN',
    description: 'Estos 6 dígitos desbloquean la app en este teléfono cuando no hay conexión.',
    label: 'Tu PIN',
    newLabel: 'PIN nuevo',
    repeatLabel: 'Repite el PIN',
    save: 'Guardar PIN',
    skip: 'Omitir',
    change: 'Cambiar PIN',
    errors: {
      length: 'Ingresa 6 dígitos.',
      too_simple: 'Ese PIN es muy fácil de adivinar.',
      mismatch: 'Los dos PIN no coinciden.',
      storage: 'Este teléfono no pudo guardar el PIN.',
      wrong_one: 'PIN incorrecto. Queda {{count}} intento.',
      wrong_other: 'PIN incorrecto. Quedan {{count}} intentos.',
    },
  },
  offline: {
    title: 'Iniciar sesión requiere conexión',
    message: 'Revisa tus datos móviles o el Wi-Fi.',
  },
  failure: {
    sign_in_failed: 'No se pudo iniciar sesión, inténtalo de nuevo',
    update_required: 'Actualiza Constancia para iniciar sesión.',
    pin_locked_out: 'El PIN falló cinco veces. Inicia sesión con tu cuenta de la empresa.',
    role_missing: 'Esta cuenta no tiene acceso a Constancia. Habla con tu supervisor.',
    account_deactivated: 'Esta cuenta está desactivada. Habla con tu supervisor.',
    storage_failed: 'La app no pudo abrir sus datos. Libera espacio e inténtalo de nuevo.',
    biometric_failed: common.identityCheck.failed,
    biometric_locked_out: common.identityCheck.lockedOut,
  },
};
