<figure>
    <img
        src="/images/book-barge.png"
        width="1200"
        height="800"
        alt="A red narrowboat loaded with books passes beneath a stone bridge"
    />
    <figcaption>The Second Edition at Bridge 58, running about two days late.</figcaption>
</figure>
<p>
    The first rule of keeping a bookshop on a boat is that History must be balanced by Crime. They
    face each other across the cabin, eleven feet of shelving apiece, and if there is a run on one
    of them the whole shop begins to lean. After a wet bank holiday, when the public wants nothing
    but murder, Nell Harrowby has known the kettle to slide off the stove.
</p>
<p>“I move Poetry over,” she said. “It’s the only thing that I can rely on still being there.”</p>
<p>
    The <em>Second Edition</em> is sixty feet long and a little under seven wide. She was built to
    carry coal and now carries four thousand second-hand books, a bed, a stove, a grey lurcher named
    Errata, and Harrowby herself, who is fifty-three and was until nine years ago a loss adjuster.
    Between March and November they make one slow circuit of the middle of the country, tying up in
    places that have not had a bookshop for a generation. I joined them for five days in September,
    on the understanding that I would do the locks.
</p>
<h2>Monday: Cinder Wharf to Teasel End</h2>
<p>
    We left at seven, in a mist, at the pace of a person walking to a job they do not much like. I
    had known the figure beforehand but had not understood it. At three miles an hour a church spire
    is with you all morning. A heron gets up, flies a hundred yards, lands, and has time to forget
    about you before it must be astonished again. For the first hour I kept taking out my phone to
    see how far we had come. By the second I had begun to take an interest in individual cows.
</p>
<p>
    Harrowby steers standing in the back hatch with the tiller under one arm, pricing stock with a
    pencil. She does it by feel and at great speed. Nothing is less than a pound, because people do
    not read what they get for nothing, and nothing is more than eight, because then they want it to
    be dry. Every so often she holds a book by its covers and shakes it over a biscuit tin.
</p>
<p>
    The tin is for what falls out. She let me go through it while we waited for a lock to fill.
    There were train tickets and pressed ferns, a great many shopping lists, a ten-shilling note, an
    X-ray of a foot. There was a photograph of a young man on a beach, and on the back, in ink,
    <em>Not this one, the other one.</em> She has never thrown any of it away. It is the only
    department of the shop that she would call a collection.
</p>
<p>
    We made nine miles and seven locks, and tied up behind a cement works. She put out a blackboard
    and a strip of carpet. I could not see a house in any direction and said so. Within twenty
    minutes there were six people on the towpath, one of them carrying a cake.
</p>
<h2>Tuesday: Teasel End to Long Marl</h2>
<p>
    They know she is coming because the canal is a village two hundred miles long and one street
    wide. News goes up it by dog walker rather faster than she can. She has no website, and her only
    published schedule is a postcard, issued each spring, which lists forty places and, beside each,
    a month.
</p>
<p>
    This has an odd effect on trade. A shop that is always there can always be visited tomorrow, and
    so it is not. A shop that will be gone in the morning and not back for a year is an event, like
    an eclipse. People come down with lists. They also come down with carrier bags, for she buys as
    well as sells, and since the boat can hold only so much before it meets the bottom of the canal,
    she has to do it by weight. There is a set of greengrocer’s scales on the foredeck. What comes
    aboard in a week must not exceed what goes ashore.
</p>
<p>
    So the stock is really a slow current. A book bought at Teasel End is sold at Long Marl, read
    over the winter, sold back next September and carried on to somewhere else. She puts a small
    pencil dot inside the back cover each time one passes through her hands. I found plenty with
    three or four. The record is held by a fat, waterstained family saga with no front cover, which
    has eight, and which she has never read. “I don’t like to take it out of service,” she said.
</p>
<p>
    That afternoon I watched her sell. She does not ask people what they like, because they tell her
    what they think they ought to like. She has three other questions.
</p>
<ul>
    <li>What was the last thing you stayed up too late to finish?</li>
    <li>Where will you be sitting?</li>
    <li>Do you want to be taken out of yourself, or put back?</li>
</ul>
<p>
    A large man in a reflective jacket, who had come only to accompany his wife and had been
    standing with his head bent under the roof like someone at a graveside, was asked the third
    question and unexpectedly said, “Put back.” Harrowby looked at him for a moment, reached behind
    her without turning round, and gave him a thin book about a man who repairs a wall. He paid two
    pounds. She will find out next year.
</p>
<h2>Wednesday: the Marl flight</h2>
<p>
    There are sixteen locks at Marl, one above another up the side of a hill, and it rained on all
    of them. I will not describe the day in detail. You wind up a paddle, and wait, and lean your
    back against a beam the size of a tree until it consents to move; then you walk two hundred
    yards and meet what appears to be the same lock again. Errata watched from the hatch with the
    expression of a duchess passing through an industrial district.
</p>
<figure>
    <img
        src="/images/book-barge-cabin.png"
        width="1200"
        height="800"
        alt="A dog sleeps beneath a porthole between shelves of books"
    />
    <figcaption>Below decks. The assistant manager is not to be disturbed.</figcaption>
</figure>
<p>
    Damp is the great enemy. A paperback will take up water from the air like a biscuit, and the
    stove is kept in from the first of September, not for the staff but for the stock. At the top of
    the flight we sat on either side of it, steaming, and I asked how a person gets from loss
    adjusting to this.
</p>
<p>
    She said that it was less of a jump than I might think. For twenty-two years she had gone to
    houses the morning after the fire or the flood and walked round with the owners, writing down
    what things were worth. They were always very brave about the television. Then they would come
    to some swollen, blackened lump on the floor, a cookery book or a child’s atlas, replacement
    value three pounds, and they would have to go and stand in the garden.
</p>
<blockquote>
    <p>
        “I had a column for what it cost and a column for what it would fetch. And I got more and
        more interested in the column I hadn’t got.”
    </p>
</blockquote>
<p>
    She began looking out for replacements in her own time, the same edition with the same cover,
    and posting them on without a note. It was strictly against policy. By the time her marriage
    ended, amicably and of natural causes, she had nine hundred books in the garage against future
    disasters. Her half of the house came to the price of a very small flat or a very long boat.
</p>
<p>
    I asked whether it pays. She fetched the accounts, which are kept in a school exercise book and
    are, as you would expect, immaculate. In a good year, after diesel, coal, the licence and having
    the hull blacked, she clears about what she used to earn by the middle of March. She has no
    pension to speak of and a left knee that has begun to comment on the locks. She does not want
    this left out. People are always telling her that she is living the dream, and she thinks they
    should know that the dream has a chemical toilet.
</p>
<h2>Thursday: the summit</h2>
<p>
    The top level of a canal is the loneliest part, since the engineers would go miles round a hill
    to avoid building another lock. All morning we wound through empty pasture with the same radio
    mast appearing on our left, our right and, once, behind us. The rain had washed everything. I
    lay on the roof between the geraniums and the overflow from Travel, and read a whole novel, for
    the first time in I do not like to say how long.
</p>
<p>
    I had thought that I had lost the knack. At home I read as if I were being chased, a paragraph
    here and a paragraph there, with a feeling that the real thing I should be reading is somewhere
    else. But there is something about moving very slowly that quiets the part of the mind that
    wants to be getting on. It is getting on. It can see the hedge going by. It lies down, like a
    dog in a car, and leaves the rest of you free.
</p>
<p>
    We had one customer that day. At Bridge 58, which carries a farm track from one field to
    another, a girl of about twelve was sitting on the parapet with a rucksack. She had been there,
    it emerged, after school on Tuesday and Wednesday as well. Harrowby put the engine into neutral
    and we drifted in to the bank. The girl unpacked eleven books, which were weighed. Then she went
    below, and we heard nothing for fifty minutes.
</p>
<p>
    Her name is Tamsin and she has been meeting the boat since she was six. The nearest library
    closed before she was born. Harrowby keeps a box for her under the bed and adds to it all year,
    all round the circuit, trying to guess who the child will have turned into by September. It is
    the hardest buying she does. Last year it was all horses, and she had gambled that the horses
    would be over.
</p>
<p>
    The girl came up with fourteen books, chin on the top one. There was a polar expedition, two
    ghost stories, a guide to fungi and a long, difficult, unhappy novel that I did not get through
    until I was thirty. No horses. The scales showed that she owed for three pounds of literature,
    and Harrowby, with her thumb plainly underneath the pan, said that it seemed to have come out
    even.
</p>
<h2>Friday: down to Withy Junction</h2>
<p>
    Eight locks, downhill, in sunshine. I had become good at them and was sorry that there was
    nobody left to impress. Towards noon the fields gave way to allotments and then to the backs of
    warehouses, and a train went over us on an iron bridge with a noise like the end of the world.
    It was my train, or one like it. It would take me back to where I had started in twenty-six
    minutes.
</p>
<p>
    I asked Harrowby how long she would go on, and she said until the knee decided, or until Tamsin
    was eighteen, whichever was the later. Then she asked me where I would be sitting. I said on
    trains, mostly. She asked the third question, and I found that I had to think about it, and that
    the answer was not the one I would have given on Monday.
</p>
<p>
    She reached behind her. It cost three pounds, and it has five dots inside the back cover. I have
    nearly finished it, and have been going more and more slowly. The postcard says that she will be
    at Withy Junction in September, and I have written it in the diary, across the whole month.
</p>
