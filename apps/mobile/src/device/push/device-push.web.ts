export { unavailablePush as devicePush } from './unavailable-push';
