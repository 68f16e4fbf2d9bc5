import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { WebView } from '@/device/WebView';

const mockInstances = [];

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class NativeWebView extends Component {
    postMessage = jest.fn();
    componentDidMount() {
      mockInstances.push(this);
    }
    render() {
      return createElement(View, this.props);
    }
  }
  return { WebView: NativeWebView };
});

function renderWebView(props = {}) {
  mockInstances.length = 0;
  render(<WebView html="<p>Map</p>" accessibilityLabel="Map" onMessage={jest.fn()} {...props} />);
  return screen.getByLabelText('Map');
}

test("passes on the page's messages", () => {
  const onMessage = jest.fn();
  fireEvent(renderWebView({ onMessage }), 'message', { nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:123', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('hands no URL to the browser', () => {
  expect(renderWebView().props.originWhitelist).toEqual(['*']);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'posts to a new native view after %s',
  (eventName) => {
    const ref = createRef();
    fireEvent(renderWebView({ ref }), eventName);
    ref.current.postMessage('draw');
    expect(mockInstances.map(({ postMessage }) => postMessage.mock.calls)).toEqual([
      [],
      [['draw']],
    ]);
  },
);
