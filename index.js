import './global.css';
import './src/polyfills';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native';

registerApp(createNativeServices(process.env.TALLYWELL_API_URL));
