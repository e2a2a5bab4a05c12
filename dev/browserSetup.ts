// A browser has no native animation driver, so the Shore's motion runs on its main thread.

// Without its own compositor layer, each animated view repaints the scene on every frame.
const styleElement = document.createElement('style');
styleElement.textContent = 'div[style*="transform"]:has(svg) { will-change: transform }';
document.head.append(styleElement);

// react-native-web mounts further list rows in idle time, which a busy main thread never has.
window.requestIdleCallback = (callback) => window.setTimeout(callback);
