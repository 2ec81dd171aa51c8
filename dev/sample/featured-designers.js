import {weekdayOf} from '@gyeol/domain/korean-time';
import {weekOf} from './hours.js';
import {lookNamed} from './looks.js';

const looksNamed = names => names.trim().split(/\s+/).map(lookNamed);

// What is fixed for the first three that the main customer finds.
export const featuredDesigners = ({day}) => ({
  seoyeon: {
    portrait: 'tassel-cut-ash-brown-front',
    place: {lat: 37.5525, lng: 126.919},
    priceLevel: 1,
    // Her closed weekday follows the day of seeding, so she is at work today.
    week: weekOf([10, 13, 14, 20], [weekdayOf(day(4))]),
    looks: looksNamed(`
      goddess-wave-choco-brown wavy-bob-milk-tea hippie-perm-copper
      hush-cut-choco-brown goddess-wave-ombre blunt-bob-wine
      c-curl-lob-ash-brown long-layered-milk-tea tassel-cut-natural-black
      wavy-bob-rose-pink goddess-wave-ash-brown long-straight-choco-brown
      c-curl-lob-choco-brown hime-cut-wine wavy-bob-choco-brown
      long-layered-ash-brown goddess-wave-natural-black tassel-cut-milk-tea
      hippie-perm-choco-brown blunt-bob-choco-brown hush-cut-ash-grey
      c-curl-lob-natural-black pixie-choco-brown long-layered-blue-black`),
  },
  minjun: {
    portrait: 'centre-part-perm-natural-black-front',
    place: {lat: 37.561, lng: 126.9305},
    priceLevel: 0.94,
    looks: looksNamed(`
      shadow-perm-choco-brown centre-part-perm-ash-brown
      goddess-wave-natural-black wavy-bob-choco-brown two-block-natural-black
      c-curl-lob-ash-brown curly-short-choco-brown shadow-perm-natural-black
      dandy-cut-choco-brown hippie-perm-choco-brown hush-cut-natural-black
      goddess-wave-ash-brown`),
  },
  haeun: {
    portrait: 'pixie-blonde-front',
    place: {lat: 37.552, lng: 126.936},
    looks: looksNamed(`
      long-layered-ash-brown wavy-bob-rose-pink hush-cut-natural-black
      tassel-cut-blonde hush-cut-ash-grey goddess-wave-ash-brown
      hime-cut-natural-black hush-cut-choco-brown c-curl-lob-copper
      tassel-cut-ash-brown long-layered-milk-tea`),
  },
});
