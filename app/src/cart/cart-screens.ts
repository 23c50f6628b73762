export { BoxScreen } from './boxes/box-screen';
export { BoxesScreen } from './boxes/boxes-screen';
export { CartScreen } from './cart-screen';
