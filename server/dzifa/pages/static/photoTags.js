// Positions product tags on a photo. A point is {x, y} in percent of the photo's size.

import {markModified} from './formGuards.js';

const picker = document.querySelector('[data-picker=tags]');
const photo = document.querySelector('.tagged-photo img');
const markers = document.querySelector('[data-markers]');
const instruction = document.querySelector('[data-instruction]');

// The clicked point that has no product yet.
let pendingPoint = null;
// The row whose tag the next click on the photo moves.
let selectedRow = null;

function getInput(row, axis) {
  return row.querySelector(`[name=tags-${axis}]`);
}

function setPoint(row, {x, y}) {
  getInput(row, 'x').value = x;
  getInput(row, 'y').value = y;
  markModified(row);
}

function createMarker({x, y}, label) {
  const marker = document.createElement('span');
  marker.className = 'marker';
  marker.textContent = label;
  marker.style.left = `${x}%`;
  marker.style.top = `${y}%`;
  return marker;
}

function renderMarkers() {
  const points = [...picker.querySelectorAll('[data-rows] > li')].map(row => ({
    x: getInput(row, 'x').value,
    y: getInput(row, 'y').value,
  }));
  markers.replaceChildren(...points.map((point, index) => createMarker(point, index + 1)));
  if (pendingPoint) {
    markers.append(createMarker(pendingPoint, '+'));
    instruction.textContent = 'Now search for the product and add it.';
  } else if (selectedRow) {
    instruction.textContent = 'Tap where the tag should go.';
  } else {
    instruction.textContent = 'Tap a product in the photo to tag it.';
  }
}

photo.addEventListener('click', event => {
  const point = {
    x: Math.round((event.offsetX / photo.clientWidth) * 100),
    y: Math.round((event.offsetY / photo.clientHeight) * 100),
  };
  if (selectedRow) {
    setPoint(selectedRow, point);
    selectedRow = null;
  } else {
    pendingPoint = point;
    picker.querySelector('[type=search]').focus();
  }
  renderMarkers();
});

picker.addEventListener('rowschange', ({detail: addedRow}) => {
  if (addedRow && pendingPoint) {
    setPoint(addedRow, pendingPoint);
  }
  selectedRow = pendingPoint ? null : addedRow;
  pendingPoint = null;
  renderMarkers();
});

picker.addEventListener('click', ({target}) => {
  if (target.matches('[data-move]')) {
    selectedRow = target.closest('li');
    pendingPoint = null;
    photo.scrollIntoView({block: 'center'});
    renderMarkers();
  }
});

picker.addEventListener('input', renderMarkers);
renderMarkers();
