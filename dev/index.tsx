import { registerRootComponent } from 'expo';
import { DevRoot } from './src/DevRoot';

registerRootComponent(DevRoot);
