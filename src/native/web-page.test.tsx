import { act, render, screen } from "@testing-library/react-native";

import { EmbeddedWebPage } from "./web-page";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const injectJavaScript = jest.fn();
const getWebView = () => screen.UNSAFE_getByType("WebView");

beforeEach(() => {
  injectJavaScript.mockClear();
  render(
    <EmbeddedWebPage
      url="http://a.com/deal"
      isFocused
      onProgress={jest.fn()}
      onError={jest.fn()}
    />,
    {
      createNodeMock: () => ({ injectJavaScript }),
    },
  );
});

it("loads the page over https", () => {
  expect(getWebView().props.source).toEqual({ uri: "https://a.com/deal" });
});

it.each([
  ["https://a.com/next", true],
  ["about:blank", true],
  ["intent://scan", false],
  ["javascript:alert(1)", false],
])("answers a request for %s with %s", (url, expectedAnswer) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

it("follows an http link over https", () => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url: "http://a.com/next" })).toBe(false);
  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('"https://a.com/next"'));
});

it("opens a new-window link in the same view, as a string literal", () => {
  getWebView().props.onOpenWindow({ nativeEvent: { targetUrl: 'https://a.com/");alert(1)' } });
  expect(injectJavaScript).toHaveBeenCalledWith(
    'location.assign("https://a.com/\\");alert(1)"); true;',
  );
});

it.each(["onContentProcessDidTerminate", "onRenderProcessGone"])("remounts after %s", (handler) => {
  const terminatedView = getWebView();
  act(() => terminatedView.props[handler]());
  expect(getWebView() === terminatedView).toBe(false);
});
