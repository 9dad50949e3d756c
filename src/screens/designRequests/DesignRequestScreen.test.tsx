import {act, fireEvent, screen} from '@testing-library/react-native';

import {endSession} from '@/features/session/sessionSlice';
import {completeSignIn} from '@/testing/accountActions';
import {fillFields, pressButton, selectChip} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {advanceTime} from '@/testing/waiting';

import {buildDesignRequest, designRequestData} from '../../../dev/inMemoryApi/designRequests';
import {
  disconnectNetwork,
  dropNextRequest,
  recordRequests,
  refuseNextRequest,
  stubResponse,
} from '../../../dev/inMemoryApi/server';

async function renderForm({isSignedIn = true} = {}) {
  const app = await renderApp({tab: 'InspireTab', isSignedIn});
  await screen.findByText(/Sunlit Living Room|You’re offline/);
  await pressButton(/Ask a designer/);
  return app;
}

async function fillForm() {
  await selectChip('Bedroom');
  await selectChip('African contemporary');
  await fillFields({'Room size': ' 3 × 4 m ', 'Budget in GHS': 'GH₵1,500.50'});
}

async function sendForm() {
  await fillForm();
  await pressButton('Send request');
}

async function findSentRequest() {
  const withdrawButton = await screen.findByRole('button', {name: 'Withdraw request'});
  // The tab navigator sets state on a timer after a switch.
  await advanceTime(100);
  return withdrawButton;
}

const getBudgetField = () => screen.getByLabelText('Budget in GHS');

describe('validation', () => {
  it('shows Minimum GHS 100 after a budget of 50 is typed', async () => {
    await renderForm();

    await fillFields({'Budget in GHS': '50'});

    expect(await screen.findByText('Minimum GHS 100')).toBeVisible();
  });

  it('sends nothing while a field is invalid', async () => {
    await renderForm();

    await pressButton('Send request');

    expect(await screen.findByText('Choose a room.')).toBeVisible();
    expect(designRequestData.requests).toEqual([]);
  });

  it('counts the characters of the notes', async () => {
    await renderForm();

    await fillFields({'Notes (optional)': 'Warm colours'});

    expect(screen.getByText('12 / 1000')).toBeVisible();
  });
});

describe('sending', () => {
  it('sends the parsed values and opens My requests', async () => {
    await renderForm();

    await sendForm();

    await findSentRequest();
    expect(designRequestData.requests).toMatchObject([
      {
        room_type: 'Bedroom',
        room_size: '3 × 4 m',
        style: 'African contemporary',
        budget_pesewas: 150050,
        contact_time: 'Any time',
      },
    ]);
  });

  it('removes the sent form from the back stack', async () => {
    await renderForm();

    await sendForm();

    await findSentRequest();
    expect(screen.queryByLabelText('Budget in GHS', {includeHiddenElements: true})).toBeNull();
  });

  it('sends one request for a double tap', async () => {
    await renderForm();
    await fillForm();
    const sendButton = screen.getByRole('button', {name: 'Send request'});

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await findSentRequest();
    expect(designRequestData.requests).toHaveLength(1);
  });

  it('sends the request of a guest after sign-in', async () => {
    await renderForm({isSignedIn: false});
    await sendForm();

    await completeSignIn();

    await findSentRequest();
    expect(designRequestData.requests).toMatchObject([{budget_pesewas: 150050}]);
  });

  it('links to My requests after too_many_open_requests', async () => {
    designRequestData.requests = [buildDesignRequest()];
    refuseNextRequest('post', '/design-requests', 409, 'too_many_open_requests');
    await renderForm();
    await sendForm();
    await screen.findByText(/You have three requests waiting/);

    await pressButton('My requests');

    expect(await findSentRequest()).toBeVisible();
  });

  it('reuses the idempotency key after a lost response and a restart', async () => {
    dropNextRequest('post', '/design-requests');
    const requests = recordRequests('post', '/design-requests');
    const {closeApp} = await renderForm();
    await sendForm();
    await screen.findByText(/couldn’t confirm your request/);
    await closeApp();

    await renderForm();
    await pressButton('Send request');

    await findSentRequest();
    const keys = requests.map(({headers}) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('keeps the form open when the server replays a request with other values', async () => {
    const earlierRequest = buildDesignRequest({budget_pesewas: 90000});
    stubResponse('post', '/design-requests', earlierRequest);
    await renderForm();

    await sendForm();

    expect(await screen.findByText(/Your earlier request did reach us/)).toBeVisible();
    expect(getBudgetField()).toHaveDisplayValue('GH₵1,500.50');
  });

  it('is disabled with a reason while offline', async () => {
    disconnectNetwork();

    await renderForm();

    expect(screen.getByText(/Sending a request needs a connection/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Send request'})).toBeDisabled();
  });
});

describe('draft', () => {
  it('survives going back', async () => {
    await renderForm();
    await fillForm();

    await pressButton('Back');
    await pressButton(/Ask a designer/);

    expect(getBudgetField()).toHaveDisplayValue('GH₵1,500.50');
    expect(screen.getByRole('radio', {name: 'Bedroom'})).toBeChecked();
  });

  it('survives a restart as a guest', async () => {
    const {closeApp} = await renderForm({isSignedIn: false});
    await fillForm();

    await closeApp();
    await renderForm({isSignedIn: false});

    expect(getBudgetField()).toHaveDisplayValue('GH₵1,500.50');
  });

  it('stays on screen after a 401', async () => {
    refuseNextRequest('post', '/design-requests', 401, 'unauthorized');
    await renderForm();

    await sendForm();

    await screen.findByText(/You’ve been signed out/);
    expect(getBudgetField()).toHaveDisplayValue('GH₵1,500.50');
  });

  it('is erased at sign-out', async () => {
    const {store} = await renderForm();
    await fillForm();
    await pressButton('Back');

    await act(async () => store.dispatch(endSession()));
    await pressButton(/Ask a designer/);

    expect(getBudgetField()).toHaveDisplayValue('');
  });

  it('is erased once the request is sent', async () => {
    await renderForm();
    await sendForm();
    await findSentRequest();

    await pressButton(/Ask a designer/);

    expect(getBudgetField()).toHaveDisplayValue('');
  });
});
