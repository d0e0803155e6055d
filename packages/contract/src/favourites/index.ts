export { favouriteCalls, MAX_FAVOURITES } from './calls';
