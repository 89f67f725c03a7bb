const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const CLIENT_FACTORY_SOURCE = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = maxRequests })
        .build()
    }`;

/**
 * Lifts OkHttp's limit of 5 requests a host on Android, so that the app's queues alone decide what
 * waits. Inside OkHttp, a request would wait without its priority while its timeout runs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withRequestConcurrency(config) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'request-concurrency',
      src: modConfig.modResults.contents,
      newSrc: CLIENT_FACTORY_SOURCE,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
