interface Credit {
  subject: string;
  title: string;
  license: string;
  url: string;
}

export const CREDITS: readonly Credit[] = [
  {
    subject: 'Track positions and mapped lengths',
    title: '© OpenStreetMap contributors',
    license: 'Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    subject: 'Start/finish lines',
    title: 'track_data, © 2024 zaggy.ai',
    license: 'MIT License',
    url: 'https://github.com/zaggyai/track_data',
  },
  {
    subject: 'Forecasts',
    title: 'Weather data by Open-Meteo.com',
    license: 'CC BY 4.0. Track temperatures are Outlap’s estimates.',
    url: 'https://open-meteo.com/',
  },
  {
    subject: 'Typeface',
    title: 'Barlow, © 2017 The Barlow Project Authors',
    license: 'SIL Open Font License 1.1',
    url: 'https://github.com/jpt/barlow',
  },
];

export const WEATHER_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The MIT License requires that its notice goes with the start/finish data. */
export const TRACK_DATA_LICENSE_TEXT = [
  'Copyright (c) 2024 zaggy.ai',
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');
