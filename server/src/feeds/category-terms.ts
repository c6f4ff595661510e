import type { Category } from "../categories.js";

/** The subtrees of Google's product taxonomy under ids 567, 477, 486 and 479. */
export const TAXONOMY_IDS: Record<Category, number[]> = {
  skincare: [
    567, 481, 482, 2526, 2592, 2740, 2844, 5338, 5339, 5820, 5976, 5980, 6034, 6104, 6262, 6753,
    6791, 6863, 7429, 7467, 8029, 543573, 543574, 543658, 543659,
  ],
  makeup: [
    477, 2571, 2589, 2645, 2686, 2761, 2765, 2779, 2807, 2834, 2858, 2904, 2980, 3021, 3509, 4779,
    5978, 5979, 5981, 6072, 6304, 6305, 6306, 6340, 8217, 8218, 8219, 8220,
  ],
  hair: [
    486, 487, 488, 489, 490, 1901, 2441, 2814, 3013, 3407, 4475, 4569, 4766, 5317, 5977, 6018, 6019,
    6052, 6053, 6099, 6429, 8452, 499992, 543615, 543616, 543617,
  ],
  fragrance: [479],
};

/** Health & Beauty, Personal Care, Cosmetics and Cosmetic Sets, which span several categories. */
export const GENERAL_TAXONOMY_IDS = [469, 2915, 473, 6069];

// Each list below is comma-separated and in lower case. A term also matches its plural.

/** The names of the four categories, in English, German, French, Spanish and Italian. */
export const DEPARTMENT_TERMS: Record<Category, string> = {
  skincare: `skincare, skin care, suncare, sun care, hautpflege, gesichtspflege, soin visage,
    soins de la peau, cuidado de la piel, cura della pelle`,
  makeup: "makeup, make up, maquillage, maquillaje, trucco",
  hair: "hair, haircare, scalp, haarpflege, cheveux, cabello, capelli",
  fragrance: "fragrance, perfume, cologne, parfum, duft, dufte, profumi",
};

/** Product types that identify a beauty product even in a feed of other goods. */
export const SPECIFIC_PRODUCT_TERMS: Record<Category, string> = {
  skincare: `serum, moisturizer, moisturiser, cleanser, sunscreen, face wash, face cream, face oil,
    eye cream, night cream, lip balm, sheet mask, cleansing oil, cleansing balm, micellar water`,
  makeup: `lipstick, lip gloss, lip liner, mascara, eyeliner, eyeshadow, eye shadow, concealer,
    bronzer, setting spray, setting powder, liquid foundation, brow pencil`,
  hair: "shampoo, hairspray, hair spray, hair mask, hair oil, hair dye",
  fragrance: "eau de parfum, eau de toilette, eau de cologne",
};

/** Product types that have other meanings outside beauty. */
export const AMBIGUOUS_PRODUCT_TERMS: Record<Category, string> = {
  skincare: "toner, essence, exfoliator, peel, face mask, eye mask, acne, lotion, self tanner",
  makeup: `foundation, blush, blusher, highlighter, contour, primer, palette, powder, eyebrow, brow,
    lip stain, lip oil, bb cream, cc cream`,
  hair: "conditioner",
  fragrance: "rollerball, body mist, aftershave",
};

/** Categories that are beauty, or may be, and leave the decision to the product's title. */
export const GENERAL_TERMS = `beauty, cosmetic, personal care, face, eye, lip, cheek, gift set,
  value set, travel size, mini size, kosmetik, beaute, belleza, bellezza`;

/** Goods outside the four categories that share words with them, e.g. "Makeup Brushes". */
export const EXCLUDED_TERMS = `brush, sponge, applicator, makeup tool, cosmetic tool, beauty tool,
  accessory, accessories, bag, organizer, holder, nail, bath, deodorant, hair removal, shaving,
  supplement, candle, home fragrance, household, carpet, pet, dog, car, vehicle, toy`;
