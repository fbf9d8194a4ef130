import { registerRootComponent } from 'expo';
import { DevRoot } from './src/DevRoot';
import './src/preview.css';

registerRootComponent(DevRoot);
