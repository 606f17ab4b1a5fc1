// Redraws the PNG files beside this one: node mobile/assets/draw-icons.js
const path = require("node:path");
const sharp = require("sharp");

const blue = "#2563eb";

// Two speech bubbles, one answering the other, inside Android's safe zone.
const mark = `
  <mask id="front">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M36 40h16M36 47h9" stroke="#000" stroke-width="3.4" stroke-linecap="round"/>
  </mask>
  <path d="M65 43a8 8 0 0 1 8 8v21l-7-5H51a8 8 0 0 1-8-7h11a11 11 0 0 0 11-11z" fill="#fff" opacity=".7"/>
  <path d="M35 30h19a8 8 0 0 1 8 8v11a8 8 0 0 1-8 8H34l-7 5V38a8 8 0 0 1 8-8z" fill="#fff" mask="url(#front)"/>`;

const tile = (radius) => `
  <rect width="100" height="100" rx="${radius}" fill="${blue}"/>
  <g transform="translate(-20 -21) scale(1.4)">${mark}</g>`;

function draw(name, size, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toFile(path.join(__dirname, name));
}

draw("icon.png", 1024, tile(0));
draw("favicon.png", 192, tile(28));
draw("mark.png", 1024, mark);
