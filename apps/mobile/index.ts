import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/components/shell/App';

registerRootComponent(App);
