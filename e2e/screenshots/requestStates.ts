/** The states of a screen that depend on one request or on the connection. */
import { API_URL } from '../support/api';
import { pressButton } from '../support/app';
import { captureScreen } from './capture';

/** Leaves requests for `path` unanswered, until the returned function aborts them. */
export async function holdRequests(page, path) {
  const heldRoutes = [];
  const isHeld = (url) => url.origin === API_URL && new RegExp(`^${path}$`).test(url.pathname);
  await page.route(isHeld, (route) => void heldRoutes.push(route));
  return async function abortRequests() {
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await page.unroute(isHeld);
  };
}

/** Captures the screen that `openScreen` opens while `path` loads and fails, then loads it. */
export async function captureLoadStates(page, name, path, openScreen) {
  const abortRequests = await holdRequests(page, path);
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  await abortRequests();
  await captureScreen(page, `${name}-error`);
  await pressButton(page, 'Try again');
}

export async function captureSubmitting(page, name, path, buttonName) {
  const abortRequests = await holdRequests(page, path);
  await pressButton(page, buttonName);
  await captureScreen(page, `${name}-submitting`);
  await abortRequests();
}

export async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

/** Captures the dialog that `openDialog` opens, then cancels it. */
export async function captureDialog(page, name, openDialog) {
  await openDialog();
  await captureScreen(page, name);
  await pressButton(page, 'Cancel');
}
