import type { Random } from './random';

const GIVEN_NAMES =
  `Rosa Julio Elena Carmen Jorge Milagros César Lucía Raúl Gladys Víctor Pilar Óscar
  Maritza Renzo Yolanda Wilfredo Fiorella Percy Nélida Álvaro Roxana Edwin Teresa Iván Noemí Gonzalo
  Flor Andrés Ximena Rubén Graciela Martín Inés Walter Rocío Efraín Violeta Joaquín Zoila`.split(
    /\s+/,
  );

const SURNAMES =
  `Huamán Torres Paredes Soto Muñoz Vega Mamani Condori Chávez Ramírez Castillo Espinoza
  Gutiérrez Cárdenas Palomino Villanueva Ccori Yupanqui Ríos Núñez Zevallos Alarcón Cáceres Ticona
  Valdivia Poma Aguilar León Ibáñez Carranza Apaza Céspedes Loayza Medina Peña Arévalo Bustamante
  Chumpitaz Delgado Farfán Gamarra Hinostroza Lévano Nakamura Ochoa Pacheco Reátegui Tello`.split(
    /\s+/,
  );

const BUSINESS_TYPES = [
  'Panadería',
  'Cevichería',
  'Pollería',
  'Lavandería',
  'Chifa',
  'Hostal',
  'Café',
];
const BUSINESS_NAMES = [
  'San Martín',
  'El Trébol',
  'Doña Julia',
  'La Esquina',
  'Los Andes',
  'Santa Rosa',
  'El Faro',
  'Buen Día',
];

export function samplePersonName(random: Random): string {
  return [GIVEN_NAMES, SURNAMES, SURNAMES].map(random.sampleItem).join(' ');
}

/** Returns the name of someone who shares the surnames of `personName`. */
export function sampleRelativeName(random: Random, personName: string): string {
  return `${random.sampleItem(GIVEN_NAMES)} ${personName.split(' ').slice(1).join(' ')}`;
}

export function sampleBusinessName(random: Random): string {
  return [BUSINESS_TYPES, BUSINESS_NAMES].map(random.sampleItem).join(' ');
}
