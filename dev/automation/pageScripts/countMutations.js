// Runs in the page before the app. The driver polls the count to learn when rendering has stopped.
window.mutationCount = 0;

new MutationObserver((mutations) => {
  window.mutationCount += mutations.length;
}).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
