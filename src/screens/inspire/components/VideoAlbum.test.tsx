import {act, fireEvent, screen} from '@testing-library/react-native';

import {setOffline} from '@/features/connectivity/connectivitySlice';
import type {Album} from '@/services/generatedApi';
import {returnToForeground} from '@/testing/appState';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {albumData, buildVideoAlbum} from '../../../../dev/inMemoryApi/albums';
import {catalogData} from '../../../../dev/inMemoryApi/catalog';
import {disconnectNetwork} from '../../../../dev/inMemoryApi/server';

const mockPause = jest.fn();

// The library ships no Jest mock, and its commands need the native view.
jest.mock('react-native-video', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return function Video({ref, ...props}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({pause: mockPause}));
    return <View {...props} />;
  };
});

async function renderAlbum(fields: Partial<Album> = {}) {
  const album = buildVideoAlbum({product_ids: catalogData.products.map(({id}) => id), ...fields});
  albumData.albums = [album];
  const app = await renderApp({
    tab: 'InspireTab',
    route: {name: 'Album', params: {albumId: album.id}},
  });
  await screen.findByText('Rattan Mirror');
  return app;
}

async function playVideo() {
  await renderAlbum();
  await pressButton('Play video');
}

async function openTab(label: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

const queryVideo = () => screen.queryByTestId('video', {includeHiddenElements: true});

it('mounts no player before the tap', async () => {
  await renderAlbum();

  expect(queryVideo()).toBeNull();
});

it('shows a spinner until the first frame', async () => {
  await playVideo();
  expect(screen.getByLabelText('Loading video')).toBeVisible();

  fireEvent(screen.getByTestId('video'), 'readyForDisplay');

  expect(screen.queryByLabelText('Loading video')).toBeNull();
});

it('stops on a tab switch', async () => {
  await playVideo();

  await openTab(/^Cart/);

  expect(queryVideo()).toBeNull();
});

it('stops when a product opens', async () => {
  await playVideo();

  await pressButton(/^Rattan Mirror/);

  await screen.findByText('Part of these looks');
  expect(queryVideo()).toBeNull();
});

it('is paused on return from the background', async () => {
  await playVideo();

  await returnToForeground();

  expect(mockPause).toHaveBeenCalledTimes(1);
});

it('resumes at the position where it stopped', async () => {
  await playVideo();
  fireEvent(screen.getByTestId('video'), 'progress', {currentTime: 12.5});
  await openTab(/^Cart/);
  await openTab('Inspire');

  await pressButton('Play video');

  expect(queryVideo()?.props.source.startPosition).toBe(12500);
});

it('offers a retry after a playback error', async () => {
  await playVideo();

  fireEvent(screen.getByTestId('video'), 'error');

  expect(screen.getByText(/We couldn’t play this video/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Play video'})).toBeEnabled();
});

it('disables playback with a reason while offline', async () => {
  const {store} = await renderAlbum();

  disconnectNetwork();
  await act(async () => store.dispatch(setOffline(true)));

  expect(screen.getByText('Videos need a connection.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Play video'})).toBeDisabled();
});

it('plays the selected part of an album with several videos', async () => {
  await renderAlbum({media_urls: ['/media/first.mp4', '/media/second.mp4']});

  fireEvent.press(screen.getByRole('radio', {name: 'Part 2'}));
  await pressButton('Play video');

  expect(queryVideo()?.props.source.uri).toMatch(/second\.mp4$/);
});
