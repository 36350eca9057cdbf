import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  subtitle: 'Tu perfil y este teléfono',
  dailyGoal: 'Meta diaria: {{goal}}',
  groups: {
    preferences: 'Preferencias',
    scanning: 'Escaneo',
    security: 'Seguridad',
    sync: 'Sincronización',
    about: 'Acerca de',
  },
  language: 'Idioma',
  theme: { label: 'Tema', system: 'Del sistema', light: 'Claro', dark: 'Oscuro' },
  sound: 'Sonido',
  defaultFilters: {
    label: 'Filtros predeterminados',
    courier: 'Tu lista de órdenes empieza con estos filtros.',
    supervisor: 'Las órdenes de cada repartidor se abren con estos filtros.',
  },
  scannerMode: {
    label: 'Modo de escaneo',
    camera: 'Apunta el teléfono al código QR del recibo',
    ring: 'Un anillo Bluetooth lo lee, con la cámara apagada',
  },
  scannerTest: {
    label: 'Probar el lector',
    title: 'Prueba del lector',
    waiting: 'Escanea cualquier recibo',
    waitingMessage: 'Es solo una prueba. No se registra ninguna entrega.',
    success: 'El lector funciona',
    matchedOrder: 'Recibo {{receiptNumber}} · {{customerName}}',
    layoutMismatch: 'Algunos caracteres llegan cambiados',
    cameraUnavailable: 'La cámara no está disponible',
    cameraHint: 'Permite el acceso a la cámara o usa el lector de anillo.',
  },
  biometrics: {
    label: 'Verificación biométrica',
    courier:
      'Pide tu huella o rostro antes de exportar. Las entregas de alto valor siempre la piden.',
    supervisor: 'Pide tu huella o rostro antes de reasignar, reabrir o revisar.',
    offlineUnlock: 'También desbloquea la app cuando no hay conexión.',
    unavailable: 'Primero registra tu huella o rostro en los ajustes del teléfono',
  },
  lastSync: 'Última sincronización',
  appVersion: 'Versión de la app',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Necesitarás conexión para volver a iniciar sesión.',
  },
};
