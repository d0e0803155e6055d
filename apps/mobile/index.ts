import './global.css';
import './lib/configureZod';
import './lib/spaceBar';
import { registerRootComponent } from 'expo';
import { App } from '@/components/shell/App';

registerRootComponent(App);
