import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/registerApp';
import { browser } from './browser';
import { createPreviewServices } from './services';

registerApp(createPreviewServices(browser.previewSettings));
AppRegistry.runApplication(appName, {
  rootTag: browser.document.getElementById('root'),
});

// A link launches the app once: a reload is then a plain cold start.
browser.history.replaceState(null, '', '/');
