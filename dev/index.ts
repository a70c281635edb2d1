/** The browser preview: the app with browser stand-ins for the phone's services. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createBrowserServices } from './fakes/browser';
import { reportFontScaleOnResize } from './fakes/browser/fontScale';

// End-to-end tests store their own server's address.
const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:8000`;
const services = createBrowserServices(apiUrl);

// A multi-line input grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

reportFontScaleOnResize();

registerRootComponent(() => createElement(App, { services }));
