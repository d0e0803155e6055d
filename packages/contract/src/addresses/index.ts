export {
  addressCalls,
  addressInput,
  addressSnapshot,
  type Address,
  type AddressSnapshot,
} from './calls';
export { addressLines } from './format';
export { addressRefusals } from './refusals';
