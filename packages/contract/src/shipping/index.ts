export { PARCELS_IN_ONE_FILE, shippingCalls, type Parcel } from './calls';
