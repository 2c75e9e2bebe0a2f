export { absentSurfaces as surfaces } from './absent';
