/** Pairs of a variant and the letter it folds to: accents, kana that stand for each other, old kanji. */
const VARIANT_PAIRS =
  'āa īi ūu ēe ōo âa îi ûu êe ôo ée ' +
  'ゖが ゕが けが 之の 乃の っつ ぢじ づず ゐい ゑえ ' +
  '﨑崎 嵜崎 碕崎 髙高 邊辺 邉辺 澤沢 濱浜 濵浜 齋斎 齊斉 嶋島 嶌島 國国 廣広 櫻桜 龍竜 瀧滝 條条 藏蔵 ' +
  '德徳 惠恵 榮栄 萬万 與与 眞真 驛駅 縣県 區区 學学 會会 關関 舘館 冨富 嶽岳 檜桧 竈釜 竃釜 槇槙 曾曽 ' +
  '鹽塩 壽寿 寶宝 圓円 藝芸 鐵鉄 澁渋 橫横 黑黒 淸清 靜静 戶戸 瀨瀬 淺浅 兒児 豐豊 當当 澗間 來来 彌弥 ' +
  '龜亀 鷄鶏 鶯鴬 藪薮 籠篭 諫諌 蘆芦 麴麹 檮梼 﨔欅 峯峰 渕淵 栁柳 桒桑 𠮷吉 繩縄 臺台 樂楽 兩両 發発 ' +
  '溪渓 稻稲 穗穂 增増 綠緑 莊荘 狹狭 巖巌 峽峡 鄕郷 團団 內内 靑青 飜翻 簞箪 蠣蛎 鰺鯵 頸頚 礪砺 鵄鴟';

const HIRAGANA =
  'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもらりるれろがぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽ';
const CONSONANTS = ['', 'k', 's', 't', 'n', 'h', 'm', 'r', 'g', 'z', 'd', 'b', 'p'];
const VOWELS = 'aiueo';
const IRREGULAR_PAIRS =
  'やya ゆyu よyo ゃya ゅyu ょyo わwa ゎwa ゐi ゑe をo んn ぁa ぃi ぅu ぇe ぉo ゔbu ゕka ゖga っ';

function readPairs(pairs: string): [string, string][] {
  return pairs.split(' ').map((pair) => {
    const [from = '', ...to] = Array.from(pair);
    return [from, to.join('')];
  });
}

export const VARIANTS: ReadonlyMap<string, string> = new Map(readPairs(VARIANT_PAIRS));

/** Each hiragana alone in Latin letters, so that きょ is "kiyo" and starts with the "ki" of き. */
export const SOUNDS: ReadonlyMap<string, string> = new Map([
  ...Array.from(HIRAGANA, (kana, index): [string, string] => [
    kana,
    `${CONSONANTS[Math.floor(index / VOWELS.length)] ?? ''}${VOWELS.charAt(index % VOWELS.length)}`,
  ]),
  ...readPairs(IRREGULAR_PAIRS),
]);
