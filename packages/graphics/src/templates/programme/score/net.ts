import type { ScoreCopy } from "../../../copy/score";
import { columns, rows } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { goalPlate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { scoreTable } from "../../../styles/programme/parts";
import { headline, italic } from "../../../styles/programme/type";

export function net(sheet: Sheet, live: ScoreCopy): void {
  const [picture, head, table] = rows(
    page(sheet, live.label("latest"), live.kicker, FRAMES_PHOTO),
    [540, 180, 340],
    24,
  );
  const [title, note] = columns(head, [1.6, ifAny(live.note, 1)], 30);
  goalPlate(sheet, picture);
  headline(sheet, live.headline, title, { align: live.note ? "start" : "middle", size: 230 });
  italic(sheet, live.note, note, { align: "end", size: 64, lines: 3 });
  scoreTable(sheet, live, { ...table, h: table.h - 10 });
}
