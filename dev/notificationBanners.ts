import type {DeviceNotification} from '@/device/NotificationService';

import type {StandInNotifications} from './StandInNotifications';

const BANNER_DURATION_MS = 6000;
const TRAY_STYLE = 'position: fixed; inset: 8px 8px auto; z-index: 10000';
const BANNER_STYLE = `
  margin-bottom: 8px; padding: 12px 16px; border-radius: 20px; box-shadow: 0 6px 24px #0006;
  background: #27272a; color: #fafafa; font: 14px/20px Roboto, system-ui, sans-serif;
  white-space: pre-line; cursor: pointer`;

function createBanner({id, title, body}: DeviceNotification): HTMLElement {
  const heading = document.createElement('strong');
  heading.textContent = `Dzifa · ${title}`;
  const banner = document.createElement('div');
  banner.id = id;
  banner.role = 'link';
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, `\n${body}`);
  setTimeout(() => banner.toggleAttribute('hidden', true), BANNER_DURATION_MS);
  return banner;
}

/** Draws each notification over the preview. An expired banner stays in the DOM until cleared. */
export function mountNotificationBanners(notifications: StandInNotifications): void {
  const tray = document.createElement('div');
  tray.dataset.testid = 'notification-tray';
  tray.style.cssText = TRAY_STYLE;
  document.body.append(tray);

  notifications.onChange = () => {
    const banners = notifications.displayedNotifications.map(notification => {
      const banner = document.getElementById(notification.id) ?? createBanner(notification);
      banner.onclick = () => notifications.pressNotification(notification);
      return banner;
    });
    tray.replaceChildren(...banners);
  };
}
