// Globals that React Native installs but does not declare. Only tsconfig.phone.json includes this.
declare const performance: {now(): number};
declare function queueMicrotask(callback: () => void): void;
